import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { revokeAppleToken } from '../features/accounts/apple-revocation';
import { fanOutLetterPush, sendLetterPush } from '../features/push/send-letter-push';
import { runCleanUps } from './clean-ups';
import type { JobName, JobPayloads } from '../jobs/job-payloads';

type Task<Name extends JobName> = (context: Context, payload: JobPayloads[Name]) => Promise<void>;

/** A task with more than one attempt must end within a minute, or another worker repeats it. */
const tasks: { [Name in JobName]: Task<Name> } = {
  fanOutLetterPush,
  revokeAppleToken,
  runCleanUps,
  sendLetterPush,
};

export function createTaskList(context: Context): TaskList {
  const taskList: TaskList = {};
  for (const [name, task] of Object.entries(tasks)) {
    // `enqueueJob` has type-checked the payload against the task's name.
    taskList[name] = (payload) => task(context, payload as never);
  }
  return taskList;
}
