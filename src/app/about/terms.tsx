import type { ReactElement } from 'react';

import { ArticlePage } from '@/components/about/article-page';

export default function TermsRoute(): ReactElement {
	return <ArticlePage topic="terms" />;
}
