export const reminders = {
  title: 'Reminders',
  remindMe: 'Remind me of bills',
  what: 'At 9:00, two days before a bill is due, unless you have entered it. Also on the 3rd of each month while bills are missing. Reminders are made on this phone, and nothing is sent anywhere.',
  openHomeOnly: 'They cover only the home in use.',
  notForSample: 'There are none while the sample home is open.',
  blocked:
    'Notifications are off for this app, so it cannot remind you. Allow them in your phone’s settings.',
  openSettings: 'Open the phone’s settings',
  phoneOnly:
    'Reminders work only in the phone app: a browser cannot show them while this page is closed. Due days still appear on this month’s page.',
  failed: 'Reminders could not be updated. Your bills are not affected.',
  dueDays: 'Due days',
  dueDaysHint: 'In a month that is too short for it, a due day falls on the last day.',
  noBills: 'Add a bill, and you can give it a due day here.',
  dueOne: '{{name}} is due on {{date}}',
  dueSeveral: '{{bills}} bills are due on {{date}}',
  expected: 'Expect {{amount}}.',
  bill: '{{name}}: {{amount}}',
  nudge: 'Tap to catch up, and keep your forecast current.',
  inHome: '{{home}} · {{body}}',
};
