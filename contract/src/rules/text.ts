/** Soft hyphens, direction marks, zero-width spaces and blank fillers. */
const INVISIBLE =
  /\u034f|[\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0\ufff9-\ufffc]/g;
/** These shape emoji and scripts such as Persian, so they go only where they can shape nothing. */
const IDLE_JOINERS =
  /(^|[\s!-\u052f\u1e00-\u1fff\u2010-\u2027\u20a0-\u20cf])(?:\u200c|\u200d|[\ufe00-\ufe0f]|[\u{e0000}-\u{e01ef}])+(?!\u20e3)/gu;

/** Removes the characters that come along with pasted text and cannot be seen. */
export function stripInvisible(text: string): string {
  return text.replace(INVISIBLE, '').replace(IDLE_JOINERS, '$1');
}
