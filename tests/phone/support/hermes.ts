/** Takes from Node what Hermes lacks, so that code which leans on it fails here too. */
export function narrowToHermes(): void {
  for (const name of [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ])
    delete Intl[name];
  Object.defineProperty(globalThis, 'crypto', { value: undefined });
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(Format, [locale, options]) {
      if (options?.timeZoneName?.endsWith('Offset'))
        throw new RangeError('Hermes cannot be trusted to name an offset.');
      return new Format(locale, options);
    },
  });
}
