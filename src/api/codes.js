import { generatedApi } from './generated/endpoints';

export const { useLookUpCodeMutation } = generatedApi;
