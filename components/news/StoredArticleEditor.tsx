import type { ReactNode } from 'react';
import QueryView from '@/components/ui/QueryView';
import { useArticle } from '@/hooks/use-news';
import ArticleEditor from './ArticleEditor';

interface StoredArticleEditorProps {
  id: string;
}

export default function StoredArticleEditor({ id }: StoredArticleEditorProps): ReactNode {
  return <QueryView query={useArticle(id)}>{(article) => <ArticleEditor article={article} />}</QueryView>;
}
