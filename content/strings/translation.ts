/** The Japanese counterpart of an English string table. Its only plural category is `other`. */
export type Translation<English> = {
  [Key in Exclude<keyof English, `${string}_one`>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
