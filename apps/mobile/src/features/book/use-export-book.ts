import { useMutation } from '@tanstack/react-query';
import { useOwnMember } from '../accounts/use-own-member';

/** `mutate(connectionId)` hands the thread to the platform as a book, to print or save as a PDF. */
export function useExportBook() {
  const viewer = useOwnMember();
  return useMutation({
    async mutationFn(connectionId: string) {
      const { exportBook } = await import('./export-book');
      await exportBook(connectionId, viewer);
    },
  });
}
