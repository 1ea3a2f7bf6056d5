export type SupportParams = {
  Support: undefined;
};
