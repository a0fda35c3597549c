/** Returns the attributes of each `tag` element in `svg`, with numeric values as numbers. */
export function findSvgElements(svg, tag) {
  return [...svg.matchAll(new RegExp(`<${tag} ([^>]*)>`, 'g'))].map(([, attributeText]) =>
    Object.fromEntries(
      [...attributeText.matchAll(/([\w-]+)="([^"]*)"/g)].map(([, name, value]) => [
        name,
        Number.isNaN(Number(value)) ? value : Number(value),
      ]),
    ),
  );
}
