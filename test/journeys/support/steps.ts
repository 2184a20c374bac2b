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
