import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { saveArticle, saveArticleImage } from '@/services/news-api';
import { pickPicture } from '@/services/pick-picture';
import { articleFieldsSchema, articleSchema, type Article } from '@/types/news';
import { RefusalError } from '@/types/refusal';
import { describeError, showError } from './notices';
import { useCheckedForm, type CheckedForm } from './use-checked-form';
import { articleKey, NEWS_KEY } from './use-news';

const formSchema = articleFieldsSchema.pick({ headline: true, body: true }).extend({
  titles: articleSchema.shape.titles,
  /** The stored image's URL, or a picture on the device that is still to be uploaded. */
  image: z.string().nullable(),
});
export type ArticleDraft = z.infer<typeof formSchema>;

export interface ArticleForm extends CheckedForm<ArticleDraft, ArticleDraft> {
  /** Set once the article exists on the server. */
  id: string | undefined;
  chooseImage(): void;
}

export function useArticleForm(article: Article | undefined, onSaved: () => void): ArticleForm {
  const queryClient = useQueryClient();
  // Remembered, so that trying again after a failed upload edits the article and does not publish a second.
  const [id, setId] = useState(article?.id);
  const [stored] = useState({
    headline: article?.headline ?? '',
    body: article?.body ?? '',
    titles: article?.titles ?? [],
    image: article?.imageUrl ?? null,
  });

  function show(saved: Article): void {
    setId(saved.id);
    queryClient.setQueryData(articleKey(saved.id), saved);
    void queryClient.invalidateQueries({ queryKey: NEWS_KEY });
  }
  const checked = useCheckedForm(formSchema, stored, async ({ titles, image, ...text }) => {
    const saved = await saveArticle(id, { ...text, titleIds: titles.map((title) => title.id) });
    show(saved);
    try {
      if (image !== stored.image) show(await saveArticleImage(saved.id, image));
    } catch (error) {
      throw new RefusalError(
        'invalid',
        `The article is published, but not this image. ${describeError(error)}`,
        'image',
      );
    }
    onSaved();
  });

  async function chooseImage(): Promise<void> {
    const uri = await pickPicture();
    if (uri) checked.form.setValue('image', uri, { shouldDirty: true, shouldValidate: true });
  }
  return { ...checked, id, chooseImage: () => void chooseImage().catch(showError) };
}
