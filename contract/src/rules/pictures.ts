export type PictureKind = 'logo' | 'cover';

/** The longest side at which each kind of picture is kept. */
export const PICTURE_PIXELS: Record<PictureKind, number> = { logo: 512, cover: 1200 };
