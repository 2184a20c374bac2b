/** One of the choices, always the same one for the same name. */
export function pickByName<Choice>(name: string, choices: readonly [Choice, ...Choice[]]): Choice {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return choices[sum % choices.length] ?? choices[0];
}
