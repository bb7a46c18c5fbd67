import { ActionButton } from "../../components/Buttons";
import { Choice, MultiChoice } from "../../components/Pills";
import { Sheet } from "../../components/Sheet";
import { FILTERS, SORTS } from "../../domain/librarySearch";
import { counted } from "../../utils/numbers";
import { mapValues } from "../../utils/objects";

const SORT_OPTIONS = mapValues(SORTS, (sort) => sort.label);
const DIRECTIONS = { ascending: "Low to high", descending: "High to low" };

export function FilterPills({ filter, search, onChange, ...props }) {
  return (
    <MultiChoice
      label={FILTERS[filter].title}
      options={FILTERS[filter].options}
      values={search.chosen[filter] ?? []}
      onChange={(values) => onChange({ chosen: { ...search.chosen, [filter]: values } })}
      {...props}
    />
  );
}

/** Style families have their own strip above the list, so they are not repeated here. */
export function LibraryFilters({ search, onChange, count, onClose }) {
  const filters = Object.keys(FILTERS).filter((filter) => filter !== "family");
  return (
    <Sheet
      title="Filter and sort"
      onDismiss={onClose}
      buttons={
        <>
          <ActionButton
            mode="text"
            label="Clear filters"
            onPress={() => onChange({ chosen: {} })}
          />
          <ActionButton label={`Show ${counted(count, "recipe")}`} onPress={onClose} />
        </>
      }
    >
      <Choice
        label="Sort by"
        options={SORT_OPTIONS}
        value={search.sort}
        onChange={(sort) => onChange({ sort })}
      />
      {search.sort !== "match" && (
        <Choice
          label="Order"
          options={DIRECTIONS}
          value={search.descending ? "descending" : "ascending"}
          onChange={(direction) => onChange({ descending: direction === "descending" })}
        />
      )}
      {filters.map((filter) => (
        <FilterPills key={filter} filter={filter} search={search} onChange={onChange} />
      ))}
    </Sheet>
  );
}
