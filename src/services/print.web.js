let frame = null;

/** Prints from a frame of its own: expo-print would print the whole page. */
export async function printHtml(html) {
  // Some browsers go on reading the frame after print() returns, so it stays until the next job.
  frame?.remove();
  frame = document.createElement('iframe');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
