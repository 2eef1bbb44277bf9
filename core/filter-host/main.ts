/** The entry point of the filter bundle, which QuickJS and JavaScriptCore evaluate as a script. */
import {createBridge} from './bridge';
import type {MessageFunction} from './hostProtocol';

declare const sendToHost: MessageFunction;

Object.assign(globalThis, {receiveFromHost: createBridge(sendToHost)});
