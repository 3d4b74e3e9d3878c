import type { PlaceImage } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useGuide } from '../page-context';

interface MetadataProps {
  path: string;
  title: string;
  description: string;
  image?: PlaceImage;
  structuredData?: object;
}

/** What search engines and link previews read. */
export function Metadata({
  path,
  title,
  description,
  image,
  structuredData,
}: MetadataProps): ReactElement {
  const { town, publicBaseUrl } = useGuide();
  const [firstParagraph] = description.split('\n');
  return (
    <>
      <link rel="canonical" href={publicBaseUrl + path} />
      <meta name="description" content={firstParagraph} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={town.name} />
      <meta property="og:url" content={publicBaseUrl + path} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={firstParagraph} />
      {image && (
        <>
          <meta property="og:image" content={publicBaseUrl + image.url} />
          <meta property="og:image:width" content={String(image.width)} />
          <meta property="og:image:height" content={String(image.height)} />
          <meta name="twitter:card" content="summary_large_image" />
        </>
      )}
      {/* React writes a script tag in this text with a JSON escape, so it cannot end the element. */}
      {structuredData && (
        <script type="application/ld+json">{JSON.stringify(structuredData)}</script>
      )}
    </>
  );
}
