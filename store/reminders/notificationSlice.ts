import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/types';

/** `permission` is null until it is first read. */
const initialState: { permission: NotificationPermission | null } = { permission: null };

export const notificationSlice = createSlice({
  name: 'notification',
  initialState,
  reducers: {
    setNotificationPermission(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
  },
});

export const { setNotificationPermission } = notificationSlice.actions;
