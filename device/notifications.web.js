// A browser cannot show a notification while the page is closed, short of using a push service.
export const canNotify = false;

export const isAllowed = async () => false;

export const askPermission = isAllowed;

export const createScheduler = () => async () => {};

export const watchNotifications = () => () => {};
