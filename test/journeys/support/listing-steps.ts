import { picture } from '../../support/samples/businesses';

export async function openEditor(phone) {
  await phone.tap('Profile');
  await phone.tap('Edit profile');
}

/** Taps Choose for a `logo` or a `photo`, and returns the function that hands over a wide picture. */
export async function startChoosing(phone, what) {
  const opening = phone.page.waitForEvent('filechooser');
  await phone.tap(`Choose ${what}`);
  const [chooser, buffer] = [await opening, await picture(1600, 400).jpeg().toBuffer()];
  return () => chooser.setFiles({ name: 'sign.jpg', mimeType: 'image/jpeg', buffer });
}

export async function choose(phone, what) {
  const finish = await startChoosing(phone, what);
  await finish();
  await phone.see(`Replace ${what}`);
}
