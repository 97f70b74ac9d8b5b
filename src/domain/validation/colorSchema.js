import Joi from 'joi';

import { t } from '../../i18n';
import { createTextField } from './fields';

/** A color that the shop names itself. `swatch` is the `{name, hex}` that it is drawn with. */
export const colorSchema = Joi.object({
  name: createTextField({ requiredMessage: t('editor:color_name_required') }),
  swatch: Joi.object()
    .required()
    .messages({ 'object.base': t('editor:swatch_required') }),
});
