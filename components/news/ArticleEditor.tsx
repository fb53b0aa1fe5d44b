import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/ui/Button';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import DiscardGuard from '@/components/ui/DiscardGuard';
import FormField from '@/components/ui/FormField';
import { goBack } from '@/components/ui/PageHeader';
import { useArticleForm } from '@/hooks/use-article-form';
import { useRemoveArticle } from '@/hooks/use-news';
import type { Article } from '@/types/news';
import ArticleImageField from './ArticleImageField';
import LinkedTitlesField from './LinkedTitlesField';

interface ArticleEditorProps {
  /** Left out, the editor writes a new one. */
  article?: Article;
}

export default function ArticleEditor({ article }: ArticleEditorProps): ReactNode {
  const [step, setStep] = useState<'editing' | 'removing' | 'done'>('editing');
  const finish = (): void => setStep('done');
  const { id, control, chooseImage, submit, isSubmitting, hasChanges } = useArticleForm(article, finish);
  const removal = useRemoveArticle();
  // Only after a render, by when the guard has stood down.
  useEffect(() => {
    if (step === 'done') goBack();
  }, [step]);
  return (
    <>
      <FormField control={control} name="headline" label="Headline" />
      <FormField control={control} name="body" label="Article" multiline style={styles.body} />
      <ArticleImageField control={control} chooseImage={chooseImage} />
      <LinkedTitlesField control={control} />
      <Button label={id ? 'Save' : 'Publish'} busy={isSubmitting} onPress={submit} />
      {id !== undefined && (
        <Button kind="plain" label="Remove the article" onPress={() => setStep('removing')} />
      )}
      {id !== undefined && step === 'removing' && (
        <ConfirmDialog
          destructive
          title="Remove this article?"
          detail="It goes for everyone, and cannot be brought back."
          confirmLabel="Remove"
          busy={removal.isPending}
          onConfirm={() => removal.mutate(id, { onSuccess: finish })}
          onCancel={() => setStep('editing')}
        />
      )}
      <DiscardGuard what={id ? 'edit' : 'article'} hasChanges={hasChanges && step !== 'done'} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
});
