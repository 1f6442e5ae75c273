export const rhythm = {
  monthly: 'Monthly',
  every: 'Every {{interval}} months',
  yearly: 'Yearly, in {{month}}',
  onlyIn: 'Only in {{months}}',
  notIn: 'Not in {{months}}',
};

export const suggestion = {
  schedule: {
    single: 'Just one bill so far, in {{period}}. How often does it come?',
    spaced: 'Its bills came in {{months}}. How often does it come?',
    sameMonths: 'It came in the same months in each of the last two years. Is that its pattern?',
  },
  stopped: {
    alone: 'No bill since {{period}}, while others kept coming.',
    withOthers: 'No bill since {{period}}, which is about when all your records end.',
    answers: { stop: 'It has stopped', keep: 'Still paying' },
  },
  oneOff: {
    month: '{{period}} cost {{amount}}, {{times}} times the {{expected}} that would be normal.',
    bill: 'A bill of {{amount}} took {{period}} to {{times}} times the {{expected}} that would be normal.',
    answers: { oneOff: 'A one-off', keep: 'It may recur' },
  },
  heating: {
    why: 'Does it heat the home? If so, the forecast allows for winter before you have a year of bills.',
    answers: { heats: 'It heats the home', keep: 'No, it does not' },
  },
  newPrice: {
    why_one: 'Your last bill was {{amount}}, but the standard formula expects {{standard}}.',
    why_other:
      'Your last {{count}} bills were all about {{amount}}, but the standard formula expects {{standard}}.',
    answers: { adaptive: 'That is the price', keep: 'Standard formula' },
  },
  adaptive: {
    why: 'Over your last {{count}} bills, the adaptive method would have missed by {{adaptive}} instead of {{standard}}.',
    answers: { adaptive: 'Use adaptive', keep: 'Standard formula' },
  },
  yearlyRise: {
    why: 'It rose in {{month}} two years running, by {{first}} and then {{last}}. Will it rise again in {{period}}?',
    answers: { rise: 'Yes, by {{rise}}', keep: 'No rise' },
  },
};
