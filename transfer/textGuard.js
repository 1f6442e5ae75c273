// Keeps a spreadsheet from running a CSV cell such as =1+1 as a formula.

// Text that already looks guarded is guarded once more, so that unguarding is an exact inverse.
const NEEDS_GUARD = /^'*[=+\-@\t\r]/;
const GUARDED = /^'+[=+\-@\t\r]/;

export const guardText = (text) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguardText = (text) => (GUARDED.test(text) ? text.slice(1) : text);
