export { NoteScreen as default } from '../../../features/thread/note-screen';
