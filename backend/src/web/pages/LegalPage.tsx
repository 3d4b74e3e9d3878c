import type { ReactElement } from 'react';
import { Layout } from '../components/Layout';
import { Metadata } from '../components/Metadata';
import { useGuide, useMessages } from '../page-context';
import type { LEGAL_PAGES } from '../paths';

export function LegalPage({ path, field }: (typeof LEGAL_PAGES)[number]): ReactElement {
  const title = useMessages()[field];
  const text = useGuide().town[field];
  return (
    <Layout title={title} metadata={<Metadata path={path} title={title} description={text} />}>
      <article className="container stack legal-page">
        <h1>{title}</h1>
        <p className="card prose">{text}</p>
      </article>
    </Layout>
  );
}
