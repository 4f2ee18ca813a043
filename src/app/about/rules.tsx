import type { ReactElement } from 'react';

import { ArticlePage } from '@/components/about/article-page';

export default function RulesRoute(): ReactElement {
	return <ArticlePage topic="rules" />;
}
