export async function openSale(till, { code }) {
  await till.tap('Scan voucher');
  await till.fill('Voucher code', code.toLowerCase().replace(/.{4}/g, '$& '));
  await till.tap('Find voucher');
}

/** Takes a host to the scanner, with the dates given or for one night. */
export async function openCheckIn(host, arrival?, departure?) {
  await host.tap('New check-in');
  if (arrival) await host.fill('Arrival', arrival);
  if (departure) await host.fill('Departure', departure);
  await host.tap('Review dates');
  await host.tap('Confirm and scan');
}

/** A till with a voucher found and its bill typed, one tap away from Confirm. */
export async function tillWithBill(town, phoneOf, bill = '45') {
  const scene = await town.sceneWithVoucher();
  const till = await phoneOf(scene.shop, { camera: false });
  await openSale(till, scene.voucher);
  await till.fill('Purchase amount', bill);
  return { ...scene, till };
}
