import { useServices } from './useRuntime';
import { useToast } from './useToast';

/** Returns a function that copies `text`, and confirms it with the toast "<label> copied". */
export function useCopyText(): (text: string, label: string) => void {
  const { sharing } = useServices();
  const toast = useToast();
  return (text, label) => {
    sharing.copyText(text);
    toast.showSuccess(`${label} copied`);
  };
}
