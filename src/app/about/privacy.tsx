import type { ReactElement } from 'react';

import { ArticlePage } from '@/components/about/article-page';

export default function PrivacyRoute(): ReactElement {
	return <ArticlePage topic="privacy" />;
}
