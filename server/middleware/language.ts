import type { Request } from 'express';

import { type Language, LANGUAGES } from '@shared/language';

export function languageOf(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}
