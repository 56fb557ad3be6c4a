import type { Printer } from '@/providers/services/types';

export const printer: Printer = {
  // A page cannot render a PDF, so the file holds the HTML.
  async printToFile(html) {
    return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  },
  async print(html) {
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },
};
