/**
 * Set `behavior` on the result to `resolve`, `reject` or `hang`. `printedDocuments` holds the
 * `{ html }` of every `printHtml` call, and `sharedPdfs` the `{ html, fileName }` of every `sharePdf`.
 */
export function createFakePrintingService() {
  async function recordRequest(requests, request) {
    if (service.behavior === 'reject')
      throw new Error('the fake printing service rejected the request');
    requests.push(request);
    if (service.behavior === 'hang') await new Promise(() => {});
  }

  const service = {
    behavior: 'resolve',
    printedDocuments: [],
    sharedPdfs: [],
    printHtml: (html) => recordRequest(service.printedDocuments, { html }),
    sharePdf: (request) => recordRequest(service.sharedPdfs, request),
    readPictureDataUri: async () => 'data:image/webp;base64,',
  };
  return service;
}
