import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

interface Toast {
  message: string;
  isWarning?: boolean;
  /** Dispatched when the user presses Undo. */
  undoAction?: UnknownAction;
}

interface OverlaysState {
  toast: Toast | null;
  openModalCount: number;
}

const initialState: OverlaysState = { toast: null, openModalCount: 0 };

export const overlaysSlice = createSlice({
  name: 'overlays',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<Toast>) {
      state.toast = payload;
    },
    toastDismissed(state) {
      state.toast = null;
    },
    modalOpened(state) {
      state.openModalCount += 1;
    },
    modalClosed(state) {
      state.openModalCount -= 1;
    },
  },
  selectors: {
    selectToast: state => state.toast,
    selectHasOpenModal: state => state.openModalCount > 0,
  },
});

export const { toastShown, toastDismissed, modalOpened, modalClosed } =
  overlaysSlice.actions;
export const { selectToast, selectHasOpenModal } = overlaysSlice.selectors;
