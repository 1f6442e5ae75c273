// A PDF in a browser: the print dialog. expo-print would print the app's own screen instead.

function loadFrame(html) {
  const frame = document.createElement('iframe');
  // The document may be printed, but can run no script.
  frame.sandbox = 'allow-modals allow-same-origin';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    // Chromium puts off a `print` that is called within the load event itself.
    frame.onload = () => setTimeout(resolve, 0, frame);
    document.body.append(frame);
  });
}

export async function sharePdf({ name, html }) {
  const frame = await loadFrame(html);
  const { title } = document;
  // Not every browser waits in `print`, so the frame stays until the dialog has closed.
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  // The title is what "Save as PDF" offers as the file's name.
  document.title = name.replace(/\.pdf$/, '');
  frame.contentWindow.print();
  document.title = title;
}
