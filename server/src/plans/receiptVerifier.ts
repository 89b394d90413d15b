export type { ReceiptVerifier } from '../../../core/subscription';
