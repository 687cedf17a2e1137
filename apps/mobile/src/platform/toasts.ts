import { toast } from 'burnt';
import type { ToastService } from './platform-services';

// Android shows only `title`, so the whole message goes there.
export const toasts: ToastService = {
  showSuccess: (title) => void toast({ title, preset: 'done', haptic: 'success', duration: 3 }),
  showError: (title) => void toast({ title, preset: 'error', haptic: 'error', duration: 6 }),
};
