import { requestCodeInputSchema, verifyCodeInputSchema } from '@elsesaid/domain';
import type { CallableRequest } from 'firebase-functions/https';
import type { GetServices } from '../serverServices';
import { requestCode } from '../services/signIn/requestCode';
import { verifyCode } from '../services/signIn/verifyCode';
import { definePublicCallable } from './defineCallable';
import { getClientAddress } from './getClientAddress';

const getCallerAddress = (request: CallableRequest) => getClientAddress(request.rawRequest.get('X-Forwarded-For'));

export function createSignInFunctions(getServices: GetServices) {
  return {
    requestCode: definePublicCallable(requestCodeInputSchema, (input, request) =>
      requestCode(getServices(), { ...input, clientAddress: getCallerAddress(request) }),
    ),
    verifyCode: definePublicCallable(verifyCodeInputSchema, (input, request) =>
      verifyCode(getServices(), { ...input, clientAddress: getCallerAddress(request) }),
    ),
  };
}
