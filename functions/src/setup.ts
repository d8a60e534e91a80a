import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { REGION } from '../../src/domain/calls';

initializeApp();
setGlobalOptions({ region: REGION });
