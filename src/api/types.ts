import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];
export type Role = Schemas['Role'];
export type Identity = Schemas['Identity'];
export type Branding = Omit<
  Schemas['InstitutionSummary'],
  'id' | 'status' | 'country' | 'currency' | 'timeZone'
>;
export type ErrorCode = Schemas['ErrorResponse']['code'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };
type FormContent<Form> = { content: { 'multipart/form-data': Form } };

type BodyOf<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : Operation extends { requestBody: FormContent<infer Form> }
    ? { form: Form }
    : Operation extends { requestBody?: JsonContent<infer Body> }
      ? { body?: Body }
      : unknown;

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

/** The `path`, `query` and `body` or `form` of a route. */
export type ApiRequest<Method extends HttpMethod, Path extends ApiPath<Method>> = ParametersOf<
  paths[Path][Method]
> &
  BodyOf<paths[Path][Method]>;

/** The request as an argument list, optional when the route requires nothing. */
export type RequestArguments<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
  Options = unknown,
> =
  object extends ApiRequest<Method, Path>
    ? [request?: ApiRequest<Method, Path> & Options]
    : [request: ApiRequest<Method, Path> & Options];

export type ApiResponse<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = paths[Path][Method] extends {
  responses: infer Responses;
}
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends { content: infer Content }
    ? Content[keyof Content]
    : void
  : never;
