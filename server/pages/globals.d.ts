/** `operatorConfig.name`, defined by scripts/buildPages.ts. */
declare const OPERATOR_NAME: string;
