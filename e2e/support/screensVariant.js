const CONTEXT_OPTIONS_BY_VARIANT = {
  phone: {},
  narrow: { viewport: { width: 320, height: 640 } },
  wide: { viewport: { width: 1280, height: 800 } },
  landscape: { viewport: { width: 844, height: 390 } },
  maltese: { locale: 'mt-MT' },
  largeText: { fontScale: 2 },
};

const name = process.env.SCREENS_VARIANT ?? 'phone';
if (!Object.hasOwn(CONTEXT_OPTIONS_BY_VARIANT, name)) {
  throw new Error(
    `SCREENS_VARIANT is "${name}"; expected one of ${Object.keys(CONTEXT_OPTIONS_BY_VARIANT).join(', ')}.`,
  );
}

export const screensVariant = { name, contextOptions: CONTEXT_OPTIONS_BY_VARIANT[name] };
