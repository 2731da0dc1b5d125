"""The FAA's Dynamic Regulatory System (DRS): its API, reply pages and document format."""
