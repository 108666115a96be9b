export const buildMetaTags = (values: Record<string, string>) =>
  Object.entries(values)
    .map(
      ([name, content]) =>
        `<meta property="${name}" content="${content.replaceAll('"', '&quot;')}">`
    )
    .join('');

export const buildJsonLd = (value: unknown) =>
  `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
