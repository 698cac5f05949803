import { createContext, useContext } from 'react';

/** Holds the device capabilities that the entry point passes to `App`. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
