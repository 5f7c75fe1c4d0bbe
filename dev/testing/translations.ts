/** Returns `[key, text]` for each text in a nested resource. */
export function listTexts(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

export function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    listTexts(resource).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}
