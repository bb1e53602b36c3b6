import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';
import { findChromium } from '../../dev/chromium';
import { allContent } from '../../src/content/allContent';
import versionFile from '../../src/content/version.json';
import { renderReview, type PageNumbers } from './renderReview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build');

const printPdf = async (page: Page, html: string): Promise<Buffer> => {
  await page.setContent(html);
  await page.evaluate('document.fonts.ready');
  return page.pdf({ preferCSSPageSize: true, outline: true, tagged: true });
};

const readPageNumbers = async (pdf: Buffer): Promise<PageNumbers> => {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const pageNumbers: PageNumbers = {};
  for (const { id } of allContent.checklists) {
    const destination = await document.getDestination(id);
    pageNumbers[id] = (await document.getPageIndex(destination?.[0])) + 1;
  }
  return pageNumbers;
};

const writeOutput = (fileName: string, data: string | Buffer): void => {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(outputPath, data);
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
};

const generateReview = async (): Promise<void> => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    // Chromium lacks CSS target-counter(), so a first pass finds the page numbers.
    const firstPdf = await printPdf(
      page,
      renderReview(allContent, versionFile),
    );
    const html = renderReview(
      allContent,
      versionFile,
      await readPageNumbers(firstPdf),
    );
    writeOutput('content-review.html', html);
    writeOutput('content-review.pdf', await printPdf(page, html));
  } finally {
    await browser.close();
  }
};

generateReview().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
