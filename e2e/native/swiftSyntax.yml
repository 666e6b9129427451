id: swift-syntax
language: swift
severity: error
message: Swift syntax error
rule:
  any:
    - kind: ERROR
    # The parser recovers from a missing token, such as a closing parenthesis, by inserting an empty node.
    - kind: source_file
      has: { regex: '^$', stopBy: end }
