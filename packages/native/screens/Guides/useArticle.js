import { Problem } from '@unocho/core/problems';
import { useEffect, useState } from 'react';
import { readAssetBytes } from '../../device/assets';
import { useLocale } from '../../hooks/useTranslator';

// On web the Markdown reader is a download of its own. React.lazy would
// remember a failed one, and never try again.
const loadArticle = async (guideId, language) => {
  const { Article, GUIDE_FILES } = await import('./Article');
  const bytes = await readAssetBytes(GUIDE_FILES[language][guideId]);
  return { Article, markdown: new TextDecoder().decode(bytes) };
};

/** `{ Article, markdown }` once both are loaded, or `{ problem, retry }`. */
export const useArticle = (guideId) => {
  const language = useLocale();
  const [state, setState] = useState({});
  useEffect(() => {
    let isWanted = true;
    const load = async () => {
      setState({});
      const loaded = await loadArticle(guideId, language).catch((cause) => ({
        problem: new Problem('learn.guides.unreadable', {}, { cause }),
        retry: load,
      }));
      if (isWanted) setState(loaded);
    };
    load();
    return () => {
      isWanted = false;
    };
  }, [guideId, language]);
  return state;
};
