import { describe, expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { button, field, finishOnboarding, signUpOnScreen } from '@/tests/support/entry';
import { REAL_DATA_DIR, realData } from '@/tests/support/scratch';
import { useServer } from '@/tests/support/server';

const SAKAMOTO_DAYS = '177709';

describe.skipIf(!REAL_DATA_DIR)('a real catalogue and a real video', () => {
  const server = useServer();
  const open = useBrowser(server);

  test(
    'a newcomer finds a title despite a typo, plays it, seeks and changes subtitles',
    { timeout: 300_000 },
    async () => {
      expect(await server.admin('import-titles', realData('catalogue/titles-2026.csv'))).toMatchObject({
        exitCode: 0,
      });
      const subtitles = ['en', 'de'].flatMap((lang) => [
        '--subtitle',
        `${lang}=${realData(`subtitles/sintel/sintel-${lang}.vtt`)}`,
      ]);
      const video = realData('video/tears-of-steel.webm');
      expect(
        await server.admin('add-episode', video, '--title', SAKAMOTO_DAYS, '--number', '1', ...subtitles),
      ).toMatchObject({ exitCode: 0 });

      const page = await open();
      await signUpOnScreen(page, 'newcomer');
      await finishOnboarding(page);
      await page.getByRole('tab', { name: 'Browse' }).click();
      const answered = page.waitForResponse(/titles\?q=sakamotto/);
      await field(page, 'Search titles').fill('sakamotto days');
      await answered;
      await page.getByRole('link', { name: 'SAKAMOTO DAYS', exact: true }).click();
      await page.getByRole('button', { name: /^Episode 1/ }).click();

      const position = () =>
        page.locator('video').evaluate((element: HTMLVideoElement) => element.currentTime);
      await expect.poll(position, { timeout: 60_000 }).toBeGreaterThan(0.5);
      // Paused, the controls stay and the cue on screen cannot move on.
      await page.keyboard.press('k');
      await button(page, 'Play').waitFor();
      const pausedAt = await position();
      await button(page, 'Forward 10 seconds').click();
      await expect.poll(position).toBeCloseTo(pausedAt + 10, 0);

      // Both files have a line from 29.0 to 32.45 s of the video's 70.5 s.
      const timeline = page.getByRole('slider', { name: 'Position' });
      const { width, height } = (await timeline.boundingBox())!;
      await timeline.click({ position: { x: (width * 30.7) / 70.5, y: height / 2 } });
      await expect.poll(async () => Math.abs((await position()) - 30.7)).toBeLessThan(1.7);
      for (const [name, line] of [
        ['English', 'fool for traveling alone'],
        ['German', 'Es ist töricht'],
      ]) {
        await page.getByRole('button', { name: /^Subtitles:/ }).click();
        await page.getByRole('radio', { name }).click();
        await expect.poll(() => page.getByTestId('cues-bottom').textContent()).toContain(line);
      }
      expect(await page.getByText('fool for traveling alone').count()).toBe(0);
    },
  );
});
