/**
 * The Japanese counterpart of an English string table. Japanese has no plural forms, and Hermes
 * has no `Intl.PluralRules`, so a `_one`/`_other` pair becomes one key without a suffix.
 */
export type Translation<English> = {
  [
    Key in keyof English as Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key
  ]: English[Key] extends string ? string : Translation<English[Key]>;
};
