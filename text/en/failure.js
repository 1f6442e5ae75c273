export const failure = {
  openTitle: 'Your records could not be opened',
  open: 'Nothing has been deleted or reset. Check that the device has free space, then try again.',
  newer:
    'They were saved by a newer version of this app. Update the app to open them. Nothing has been changed.',
  otherTab: 'The app is already open in another tab. Close that tab, then try again.',
  screenTitle: 'This screen could not be shown',
  screen: 'Your records are safe.',
};

export const damage = {
  title: 'The file that holds your records is damaged',
  hint: 'Restore a backup, or start again with no bills. Either way, the damaged file stays on this device, and you do not need Pro.',
  restore: 'Restore a backup',
  startAgain: 'Start with no bills',
  confirmTitle: 'Start with no bills?',
  confirmBody:
    'The app will no longer show your old records. If you have a backup, restore it instead.',
  failed: 'That did not work. Check that the device has free space, then try again.',
};
