import { withPdf } from '../../../services/pdf/pdfEngine';

const text = ({ pdf }) =>
  withPdf(pdf, async (reader) => {
    const pages = [];
    for (let page = 1; page <= reader.pageCount; page += 1) {
      pages.push((await reader.extractText(page)).text);
    }
    return pages;
  });

export default text;
