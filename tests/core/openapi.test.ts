import { openApiDocument } from '../../dev/openapi/document';
import committed from '../../docs/openapi.json';

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(committed).toEqual(openApiDocument());
});
