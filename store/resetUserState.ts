import { createAction } from '@reduxjs/toolkit';

/** Returns every slice that can hold diary content to its initial state. */
export const resetUserState = createAction('app/resetUserState');
