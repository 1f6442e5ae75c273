export const failure = {
  openTitle: 'Your records could not be opened',
  open: 'Nothing has been deleted or reset. Check that the device has free space, then try again.',
  newer:
    'They were saved by a newer version of this app. Update the app to open them. Nothing has been changed.',
  otherTab: 'The app is already open in another tab. Close that tab, then try again.',
  screenTitle: 'This screen could not be shown',
  screen: 'Your records are safe.',
};
