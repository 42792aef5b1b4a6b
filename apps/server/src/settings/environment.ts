import { existsSync } from 'node:fs';
import type * as z from 'zod';

export type Environment = Record<string, string | undefined>;

/** A problem that the operator must fix. Its message says how, and holds no setting's value. */
export class StartUpError extends Error {}

/** The process's variables, over those of a .env file in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** Reads variables and collects their problems, so that one error can name them all. */
export function createEnvironmentReader(environment: Environment) {
  const problems = new Set<string>();
  const getText = (name: string) => environment[name]?.trim() || undefined;

  return {
    hasAny: (...names: string[]) => names.some((name) => getText(name) !== undefined),
    /** The result is only valid once `assertValid` has returned. */
    readValue: <Value>(name: string, schema: z.ZodType<Value>): Value => {
      const text = getText(name);
      const { data, error } = schema.safeParse(text);
      if (error) problems.add(`${name} ${text ? error.issues[0]?.message : 'is missing'}`);
      return data as Value;
    },
    assertValid: () => {
      if (problems.size === 0) return;
      const lines = ['Fix these settings (.env.example explains each):', ...problems];
      throw new StartUpError(lines.join('\n  '));
    },
  };
}

export type EnvironmentReader = ReturnType<typeof createEnvironmentReader>;
