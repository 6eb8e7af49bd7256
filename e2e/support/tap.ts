/** Presses each button in turn, once the pad has stopped guarding against a double tap. */
export async function tap(page, ...names) {
  for (const name of names) {
    await page.waitForFunction(() => {
      if (document.querySelector('[data-testid=pad-cover]')) return false;
      const pad = document.querySelector('[data-testid=putt-pad]');
      return !pad || getComputedStyle(pad).pointerEvents !== 'none';
    });
    await page.getByRole('button', { name, exact: true }).click();
  }
}
