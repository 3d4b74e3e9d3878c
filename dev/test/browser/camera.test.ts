import { describe, expect, it } from 'vitest';
import { VIEWPORTS, type PhoneOptions } from '../../browser/phone';
import { openPhone } from '../browser-fixtures';

async function locateLabels(options?: PhoneOptions) {
  const phone = await openPhone(options);
  await phone.openTab('Camera');
  const labels = phone.page.getByRole('button', { name: /metres$/ });
  await labels.first().waitFor();
  return labels;
}

describe('Camera at the start position', () => {
  it('labels the drawn landmarks', async () => {
    const labels = await locateLabels();

    await expect
      .poll(() => labels.allInnerTexts())
      .toEqual(
        [
          'Withenford Market',
          'Market Cross',
          'Café Amélie',
          "St Aldith's Church",
          'Withenford Castle',
        ].map((name) => expect.stringContaining(name)),
      );
  });

  it('keeps each label within a small screen', async () => {
    const labels = await locateLabels({ viewport: VIEWPORTS.small });

    const boxes = await Promise.all((await labels.all()).map((label) => label.boundingBox()));

    expect(boxes.filter(({ x, width }) => x < 0 || x + width > VIEWPORTS.small.width)).toEqual([]);
  });
});
