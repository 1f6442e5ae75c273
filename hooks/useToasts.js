// Showing toasts: `tell`, `warn`, `ask`, `offerUndo` and `clearMessage`, from context/toasts.js.
import { use } from 'react';
import { ToastActionsContext } from '@/context/toasts';

export const useToasts = () => use(ToastActionsContext);
